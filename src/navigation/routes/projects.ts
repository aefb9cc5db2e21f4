import { ProjectFormScreen } from '@/screens/ProjectForm/ProjectFormScreen';

export const projectRoutes = {
  ProjectForm: { screen: ProjectFormScreen, linking: 'project-form/:projectId?' },
};
