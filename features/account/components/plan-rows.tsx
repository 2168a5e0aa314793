import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { describePlans, formatDay, PASS_NAME, PLAN_NAMES } from '../account-words';
import { usePlans } from '../hooks/use-account';

export function PlanRows(): ReactElement {
  const plans = usePlans();
  if (!plans.plan && !plans.passEnd) return <Row icon={CalendarClock} label="No plan" />;
  return (
    <>
      {plans.passEnd ? (
        <Row icon={CalendarClock} label={PASS_NAME} detail={`Active. Ends on ${formatDay(plans.passEnd)}`} />
      ) : null}
      {describePlans(plans).map(({ kind, status }) => (
        <Row key={status} icon={CalendarClock} label={PLAN_NAMES[kind]} detail={status} />
      ))}
    </>
  );
}
