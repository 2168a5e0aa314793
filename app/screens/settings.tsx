import Cog from 'lucide-react-native/icons/cog';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Spool from 'lucide-react-native/icons/spool';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { describeChoice } from '@/features/machines/catalogue';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useMySpools } from '@/features/threads/stores/my-spools';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/store/appearance';
import { formatCount } from '@/utils/format';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { choice, choose } = useAppearance();
  const { machine, isMachineChosen } = useSewingDefaults();
  const spoolCount = useMySpools((store) => store.spools.length);
  return (
    <Screen isTab title="Settings">
      <Section title="Theme">
        <Segments label="Theme" options={THEMES} value={choice} onChange={choose} />
      </Section>
      <View>
        <Row
          icon={Cog}
          label="Machine settings"
          detail={isMachineChosen ? describeChoice(machine) : 'Not chosen yet'}
          onPress={() => navigation.navigate('Machine')}
        />
        <Row
          icon={Spool}
          label="My spools"
          detail={spoolCount > 0 ? formatCount(spoolCount, 'spool') : 'None yet'}
          onPress={() => navigation.navigate('MySpools')}
        />
        <Row icon={ScrollText} label="Third-party notices" onPress={() => navigation.navigate('Notices')} />
        <Row
          icon={ShieldCheck}
          label="Privacy"
          detail="Your pictures, text, fonts and projects stay on this device, and are left out of cloud backups."
        />
      </View>
    </Screen>
  );
}
