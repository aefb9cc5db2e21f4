import { InvoiceDetailScreen } from '@/screens/Invoices/InvoiceDetailScreen';
import { InvoiceHoursScreen } from '@/screens/Invoices/InvoiceHoursScreen';
import { InvoiceListScreen } from '@/screens/Invoices/InvoiceListScreen';
import { InvoicePreviewScreen } from '@/screens/Invoices/InvoicePreviewScreen';
import { InvoiceTonsScreen } from '@/screens/Invoices/InvoiceTonsScreen';
import { TruckReportScreen } from '@/screens/Reports/TruckReportScreen';

export const invoiceRoutes = {
  InvoiceList: { screen: InvoiceListScreen, linking: 'invoice-list' },
  InvoiceDetail: { screen: InvoiceDetailScreen, linking: 'invoices/:invoiceId' },
  InvoicePreview: { screen: InvoicePreviewScreen, linking: 'invoice-preview' },
  InvoiceTons: { screen: InvoiceTonsScreen, linking: 'invoice-preview/tons' },
  InvoiceHours: { screen: InvoiceHoursScreen, linking: 'invoice-preview/hours' },
  TruckReport: { screen: TruckReportScreen, linking: 'truck-report' },
};
