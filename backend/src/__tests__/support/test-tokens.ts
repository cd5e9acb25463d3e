export const STAFF_TOKEN = "staff-token-for-tests";
export const GATE_TOKEN = "gate-token-for-tests";
export const asStaff = { authorization: `Bearer ${STAFF_TOKEN}` };
export const asGate = { authorization: `Bearer ${GATE_TOKEN}` };
