export { lockDeposit, postToDeposit, readBalance, setPause } from "./deposits";
export { createInvoice, invoiceNumber, voidInvoice, voidInvoicesOfCar } from "./invoices";
export { countOverdueInvoicesWaiting, countPaymentsWaiting } from "./queues";
export { readStanding, type Standing } from "./standing";
export { countUnbilledShippingWaiting } from "./unbilled-shipping";
