import { useUser } from '@/hooks/useSession';

import { InvoiceBrowser } from './components/InvoiceBrowser';

export function InvoicesScreen() {
  return <InvoiceBrowser isTopLevel subtitle={useUser().company.name} />;
}
