export const purchasesSettings = {};
