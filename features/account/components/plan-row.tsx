import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { describePlanStatus, PLAN_NAMES } from '../account-words';
import { useWallet } from '../hooks/use-account';

export function PlanRow(): ReactElement {
  const plan = useWallet().summary?.plan;
  if (!plan) return <Row icon={CalendarClock} label="No plan" />;
  return <Row icon={CalendarClock} label={PLAN_NAMES[plan.kind]} detail={describePlanStatus(plan)} />;
}
