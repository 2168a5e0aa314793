import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { MySpoolsList } from '@/features/threads/components/my-spools-list';

export function MySpoolsScreen(): ReactElement {
  return (
    <Screen title="My spools" hasOwnScrolling>
      <MySpoolsList />
    </Screen>
  );
}
