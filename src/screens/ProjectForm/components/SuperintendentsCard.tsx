import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Column } from '@/components/shared/Layout';
import { QueryView } from '@/components/shared/QueryView';
import { CheckList } from '@/components/shared/SelectField';
import type { ProjectValues } from '@/domain/projects';
import { useTeamMembers } from '@/hooks/useTeam';

export function SuperintendentsCard({ control }: { control: Control<ProjectValues> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTeamMembers();
  const { field } = useController({ control, name: 'memberIds' });

  return (
    <QueryView query={query}>
      {(members) => {
        const options = members
          .filter(({ role }) => role === 'superintendent')
          .map(({ id, name, email }) => ({ value: id, label: name, description: email }));
        return (
          <Card>
            <Column>
              <AppText role="heading" variant="bodyStrong">
                {t('projects.form.superintendents')}
              </AppText>
              {options.length > 0 ? (
                <CheckList
                  label={t('projects.form.superintendentsHint')}
                  options={options}
                  values={field.value}
                  onChange={field.onChange}
                />
              ) : (
                <AppText variant="caption">{t('projects.form.noSuperintendents')}</AppText>
              )}
            </Column>
            <Button
              size="small"
              variant="tinted"
              icon={UserPlus}
              label={t('projects.form.openTeam')}
              onPress={() => navigation.navigate('Team')}
            />
          </Card>
        );
      }}
    </QueryView>
  );
}
