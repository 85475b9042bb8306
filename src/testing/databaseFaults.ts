const DISK_FULL_ERROR = new Error('database or disk is full');

async function spyOnConnection(services, methodName) {
  return jest.spyOn(await services.openDatabase(), methodName);
}

export async function failNextQuery(services) {
  const querySpy = await spyOnConnection(services, 'getAllAsync');
  querySpy.mockRejectedValueOnce(new Error('disk I/O error'));
}

export async function failNextTransaction(services) {
  const transactionSpy = await spyOnConnection(services, 'withTransactionAsync');
  transactionSpy.mockRejectedValueOnce(DISK_FULL_ERROR);
}

/** Rejects every transaction until the returned function is called. */
export async function failAllTransactions(services) {
  const transactionSpy = await spyOnConnection(services, 'withTransactionAsync');
  transactionSpy.mockRejectedValue(DISK_FULL_ERROR);
  return () => transactionSpy.mockRestore();
}
