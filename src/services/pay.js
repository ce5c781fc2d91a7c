/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Payroll']>} */
export function getPayroll(client, { from, to }) {
  return client.get('/payroll', { params: { from, to } });
}

/** @returns {Promise<Schemas['PayLineDetail']>} */
export function getPayLine(client, driverId, { from, to }) {
  return client.get(`/payroll/drivers/${driverId}`, { params: { from, to } });
}

export function getPayrollExportPath({ from, to }) {
  return `/payroll/export?from=${from}&to=${to}`;
}

/** @param {Schemas['PayLine'][]} lines Of one period, as the manager saw them. */
export function approvePayLines(client, lines) {
  return client.post('/payroll/approvals', {
    from: lines[0].periodStart,
    to: lines[0].periodEnd,
    lines: lines.map(({ driver, fingerprint }) => ({ driverId: driver.id, fingerprint })),
  });
}

/** @param {Schemas['PayFlagCreate']} flag */
export function flagPayLine(client, flag) {
  return client.post('/payroll/flags', flag);
}

/** @param {Schemas['PayDistanceCreate']} distance */
export function enterPayDistance(client, distance) {
  return client.post('/payroll/distances', distance);
}

/** @returns {Promise<Schemas['PayRateList']>} */
export function listPayRates(client) {
  return client.get('/pay-rates');
}

/** @param {Schemas['PayRateInput']} rate */
export function savePayRate(client, rateId, rate) {
  return rateId ? client.put(`/pay-rates/${rateId}`, rate) : client.post('/pay-rates', rate);
}

export function deletePayRate(client, rateId) {
  return client.delete(`/pay-rates/${rateId}`);
}
