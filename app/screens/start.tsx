import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { ScreenProps } from '@/constants/routes';
import { StartCard } from '@/features/projects/components/start-card';
import { ZipPicker } from '@/features/projects/components/zip-picker';
import { useStart } from '@/features/projects/hooks/use-start';
import { START_CHOICES } from '@/features/projects/start-choices';

const PHOTOS_REFUSED =
  'The app may not see your photos, so it cannot open one. Allow it in your phone’s settings. Pictures never leave this phone.';

export function StartScreen({ route: { params } }: ScreenProps<'Start'>): ReactElement {
  const { start, starting, problem, zipQuestion } = useStart(params?.addTo);
  const resume = useEffectEvent(start);
  useEffect(() => {
    if (params?.resume) void resume(params.resume, params.incomingUrl);
  }, [params]);

  return (
    <Screen title={params?.addTo ? 'Add to the design' : 'New design'}>
      {problem?.kind === 'photos-refused' && (
        <Banner tone="notice" message={PHOTOS_REFUSED}>
          <Button label="Open settings" onPress={() => Linking.openSettings()} />
        </Banner>
      )}
      {problem?.kind === 'failed' && <Banner tone="danger" message={problem.message} />}
      <View className="gap-3">
        {START_CHOICES.map((choice) => (
          <StartCard
            key={choice.sourceType}
            choice={choice}
            isBusy={starting === choice.sourceType}
            onPress={() => start(choice.sourceType)}
          />
        ))}
      </View>
      {zipQuestion && <ZipPicker {...zipQuestion} />}
    </Screen>
  );
}
