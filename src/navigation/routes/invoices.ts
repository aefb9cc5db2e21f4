import { InvoiceListScreen } from '@/screens/Invoices/InvoiceListScreen';
import { InvoiceDetailScreen } from '@/screens/Invoices/InvoiceDetailScreen';

export const invoiceRoutes = {
  InvoiceList: { screen: InvoiceListScreen, linking: 'invoice-list' },
  InvoiceDetail: { screen: InvoiceDetailScreen, linking: 'invoices/:invoiceId' },
};
