import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { SelectField } from '@/components/shared/SelectField';
import { SITE_TYPES } from '@/domain/projects';
import { useProject } from '@/hooks/useProjects';
import type { TicketDetail } from '@/hooks/useTickets';

import type { TicketForm } from '../useTicketForm';

export function SitesCard({ form, ticket }: { form: TicketForm; ticket: TicketDetail }) {
  const { t } = useTranslation();
  const sites = useProject(ticket.projectId).data?.sites ?? [];

  return (
    <Card>
      {SITE_TYPES.map((type) => {
        // The ticket's own site may since have been renamed or removed.
        const ticketSite = ticket[`${type}Site`];
        const otherSites = sites.filter((site) => site.type === type && site.id !== ticketSite.id);
        return (
          <Controller
            key={type}
            control={form.control}
            name={`${type}SiteId`}
            render={({ field }) => (
              <SelectField
                label={t(`common.siteType.${type}`)}
                options={[ticketSite, ...otherSites].map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        );
      })}
    </Card>
  );
}
