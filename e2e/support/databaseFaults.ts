/** Makes every later database read reject (`error`) or stay pending (`hang`), until a restart. */
export function injectReadFault(page, fault) {
  return page.evaluate(async (faultType) => {
    const connection = await globalThis.devEnvironment.services.openDatabase();
    Object.getPrototypeOf(connection).getAllAsync = () =>
      faultType === 'hang' ? new Promise(() => {}) : Promise.reject(new Error('disk I/O error'));
  }, fault);
}
