import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Column } from '@/components/shared/Layout';
import { Screen } from '@/components/shared/Screen';
import { FormTextField } from '@/components/shared/TextField';
import { getDeviceTimeZone, getToday } from '@/domain/dates';
import { MAX_NAME_LENGTH } from '@/domain/fieldSchemas';
import { projectSchema, type ProjectValues } from '@/domain/projects';
import { useClientId } from '@/hooks/useClientId';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { useApi, useServices } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

import { ProjectStatusButton } from './ProjectStatusButton';
import { ScheduleCard } from './ScheduleCard';
import { SiteEditor, type EditedSite } from './SiteEditor';
import { SitesCard } from './SitesCard';
import { SuperintendentsCard } from './SuperintendentsCard';

function createBlankValues(): ProjectValues {
  const timeZone = getDeviceTimeZone();
  return {
    name: '',
    jobNumber: '',
    startDate: getToday(timeZone),
    endDate: null,
    timeZone,
    currency: 'USD',
    sites: [],
    memberIds: [],
  };
}

/** Edits `project`, or creates one when it is omitted. */
export function ProjectForm({ project }: { project?: Schemas['ProjectOut'] }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const openProjectScreen = useOpenProjectScreen();
  const { createId } = useServices();
  const newProjectId = useClientId();
  const [editedSite, setEditedSite] = useState<EditedSite | null>(null);

  const { control, handleSubmit, formState } = useForm<ProjectValues>({
    resolver: zodResolver(projectSchema),
    defaultValues: project ? projectSchema.parse(project) : createBlankValues(),
  });
  const { field: sites, fieldState: sitesState } = useController({ control, name: 'sites' });
  const otherSites = sites.value.filter(({ id }) => id !== editedSite?.id);

  const { save, isSaving } = useSave({
    request: (body: ProjectValues) =>
      getData(
        project
          ? api.PUT('/projects/{project_id}', {
              params: { path: { project_id: project.id } },
              body,
            })
          : api.POST('/projects', { body: { ...body, id: newProjectId } }),
      ),
    onSuccess({ id }) {
      if (project && navigation.canGoBack()) navigation.goBack();
      else openProjectScreen('ProjectDashboard', id);
    },
  });

  function saveSites(values: ProjectValues['sites']): void {
    sites.onChange(values);
    setEditedSite(null);
  }

  return (
    <Column fill>
      <Column fill aria-hidden={!!editedSite}>
        <Screen
          title={t(project ? 'projects.form.editTitle' : 'projects.form.newTitle')}
          subtitle={project?.name}
          footer={
            <Button
              fill
              label={t(project ? 'projects.form.save' : 'projects.create')}
              isLoading={isSaving}
              onPress={handleSubmit((values) => save(values))}
            />
          }
        >
          <Card>
            <FormTextField
              control={control}
              name="name"
              label={t('projects.form.name')}
              placeholder={t('projects.form.namePlaceholder')}
              autoCapitalize="words"
              maxLength={MAX_NAME_LENGTH}
            />
            <FormTextField
              control={control}
              name="jobNumber"
              label={t('projects.form.jobNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_NAME_LENGTH}
            />
          </Card>
          <SitesCard
            sites={sites.value}
            error={sitesState.error?.message}
            onAdd={(type) => setEditedSite({ id: createId(), type })}
            onEdit={setEditedSite}
          />
          <ScheduleCard control={control} />
          <SuperintendentsCard control={control} />
          {project && <ProjectStatusButton project={project} />}
        </Screen>
      </Column>
      {editedSite ? (
        <View style={StyleSheet.absoluteFill}>
          <SiteEditor
            site={editedSite}
            otherSites={otherSites}
            onSave={(site) =>
              saveSites(
                'name' in editedSite
                  ? sites.value.map((other) => (other.id === site.id ? site : other))
                  : [...sites.value, site],
              )
            }
            onRemove={() => saveSites(otherSites)}
            onClose={() => setEditedSite(null)}
          />
        </View>
      ) : (
        <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaving} />
      )}
    </Column>
  );
}
