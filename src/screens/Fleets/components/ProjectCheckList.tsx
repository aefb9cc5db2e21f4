import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { QueryView } from '@/components/shared/QueryView';
import { CheckList } from '@/components/shared/SelectField';
import { useProjects } from '@/hooks/useProjects';

interface ProjectCheckListProps {
  values: string[];
  onChange: (projectIds: string[]) => void;
}

/** Chooses among the active projects. A closed project in `values` stays there. */
export function ProjectCheckList(props: ProjectCheckListProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useProjects()}>
      {(projects) => {
        const options = projects
          .filter(({ status }) => status === 'active')
          .map(({ id, name, jobNumber }) => ({
            value: id,
            label: name,
            description: t('common.job', { number: jobNumber }),
          }));
        return options.length > 0 ? (
          <CheckList label={t('fleets.projects.label')} options={options} {...props} />
        ) : (
          <AppText variant="caption">{t('fleets.projects.noActive')}</AppText>
        );
      }}
    </QueryView>
  );
}
