import type en from "../../en/staff/common";
import type { Translation } from "../../shape";

export default {
  title: "ბექ-ოფისი",
  buyer: "მყიდველი",
  lot: "ლოტი",
  amount: "თანხა",
  status: "სტატუსი",
  when: "დრო",
  reason: "მიზეზი",
  act: "მოქმედებები",
  pages: {
    home: "მთავარი",
    desk: "ბიდები",
    payments: "გადახდები",
    invoices: "ინვოისები",
    cars: "ავტომობილები",
    reports: "რეპორტები",
    claims: "პრეტენზიები",
    buyers: "მყიდველები",
    imports: "ლოტების ფაილები",
    rates: "ტარიფები",
    settings: "პარამეტრები",
    team: "თანამშრომლები",
    log: "ჟურნალი",
  },
} satisfies Translation<typeof en>;
