/** Logs the failure of a `task` that the presenter did not ask for and that runs again later. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`Background task "${taskName}" failed`, error));
}
