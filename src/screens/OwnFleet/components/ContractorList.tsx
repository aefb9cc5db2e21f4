import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { FleetCard } from '@/components/fleets/FleetCard';
import { ListCard } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { QueryView } from '@/components/shared/QueryView';
import { useFleetLinks } from '@/hooks/useFleets';

export function ContractorList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <QueryView query={useFleetLinks()}>
        {(links) => links.map((link) => <FleetCard key={link.id} link={link} />)}
      </QueryView>
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('fleets.own.add.contractors')}
          subtitle={t('fleets.own.joinHint')}
          onPress={() => navigation.navigate('JoinContractor')}
        />
        <ListRow
          icon={Receipt}
          title={t('common.tabs.invoices')}
          subtitle={t('fleets.own.invoicesHint')}
          onPress={() => navigation.navigate('InvoiceList')}
        />
      </ListCard>
    </>
  );
}
