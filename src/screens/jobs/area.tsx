import { JOB_PERMISSIONS } from '@installbay/domain/permissions';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { JobCompletedScreen } from './JobCompletedScreen';
import { JobListScreen } from './JobListScreen';
import { JobScreen } from './JobScreen';
import { NewJobScreen } from './NewJobScreen';

export const jobArea: Area = {
  screens: can =>
    can(...JOB_PERMISSIONS) && (
      <>
        <Stack.Screen name="JobList" component={JobListScreen} />
        <Stack.Screen name="NewJob" component={NewJobScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="JobCompleted" component={JobCompletedScreen} />
      </>
    ),
  menu: [
    {
      group: 'work',
      icon: Wrench,
      label: 'jobs.title',
      hint: 'jobs.menuHint',
      isAllowed: can => can(...JOB_PERMISSIONS),
      open: stack => stack.push('JobList'),
      tab: { name: 'Jobs', component: JobListScreen },
    },
  ],
};
