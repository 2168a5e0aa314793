import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { formatCount } from '@/utils/format';
import { useBalance } from '../hooks/use-account';

export function CreditBalance({ onPress }: { onPress: () => void }): ReactElement | null {
  const balance = useBalance();
  if (balance === null) return null;
  return (
    <Button variant="plain" className="-mr-4" icon={Coins} label={formatCount(balance, 'credit')} onPress={onPress} />
  );
}
