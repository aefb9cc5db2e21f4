import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TruckSheet } from '@/components/fleets/TruckSheet';
import { Chip, ChipRow } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { InviteMemberSheet } from '@/components/team/InviteMemberSheet';
import { TeamList } from '@/components/team/TeamList';
import { useUser } from '@/hooks/useSession';
import { touchTarget } from '@/theme/theme';

import { ContractorList } from './components/ContractorList';
import { TruckList } from './components/TruckList';

const SECTIONS = ['trucks', 'drivers', 'contractors'] as const;

export function OwnFleetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { company } = useUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trucks');
  const [isAdding, setIsAdding] = useState(false);

  function startAdding(): void {
    if (section === 'contractors') navigation.navigate('JoinContractor');
    else setIsAdding(true);
  }

  return (
    <Screen
      isTopLevel
      title={t('common.tabs.fleet')}
      subtitle={company.name}
      onRefresh={() => queryClient.invalidateQueries()}
      actions={
        <>
          <IconButton
            icon={Receipt}
            size={touchTarget.regular}
            label={t('common.tabs.invoices')}
            onPress={() => navigation.navigate('InvoiceList')}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            size={touchTarget.regular}
            label={t(`fleets.own.add.${section}`)}
            onPress={startAdding}
          />
        </>
      }
      toolbar={
        <ChipRow>
          {SECTIONS.map((value) => (
            <Chip
              key={value}
              label={t(`fleets.own.sections.${value}`)}
              isSelected={value === section}
              onPress={() => setSection(value)}
            />
          ))}
        </ChipRow>
      }
    >
      {section === 'trucks' && <TruckList onAdd={startAdding} />}
      {section === 'drivers' && <TeamList />}
      {section === 'contractors' && <ContractorList />}
      {isAdding && section === 'trucks' && <TruckSheet onClose={() => setIsAdding(false)} />}
      {isAdding && section === 'drivers' && (
        <InviteMemberSheet onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
