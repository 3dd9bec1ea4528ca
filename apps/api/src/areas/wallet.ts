import { seedSampleWallet } from "../demo/wallet";
import { watchInvoiceDeadlines } from "../features/wallet/deadlines";
import { serveInvoicePdfs } from "../features/wallet/invoice-pdf";
import { walletRoutes } from "../flows/payments/routes";
import { walletStaffRoutes } from "../flows/payments/staff-routes";
import type { Area } from "../platform/area";

export const walletArea = {
  routes: walletRoutes,
  staffRoutes: walletStaffRoutes,
  http: serveInvoicePdfs,
  sweeps: [watchInvoiceDeadlines],
  seedDemo: seedSampleWallet,
} satisfies Area;
