import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { describeLedgerLine, formatDay, LEDGER_LABELS } from '../account-words';
import { useWallet } from '../hooks/use-account';

function Line({ label, detail, delta }: { label: string; detail: string; delta: number }): ReactElement {
  const sign = delta < 0 ? '−' : '+';
  return (
    <View role="listitem">
      <Row
        label={label}
        detail={detail}
        trailing={<Text variant="strong">{delta === 0 ? '0' : sign + Math.abs(delta)}</Text>}
      />
    </View>
  );
}

export function Ledger(): ReactElement {
  const { summary, queue } = useWallet();
  return (
    <Section title="Credit ledger">
      <View role="list">
        {[...queue].reverse().map(({ contentHash, spentAt }) => (
          <Line
            key={contentHash}
            label="Design made offline"
            detail={`${formatDay(spentAt)} · waiting to sync`}
            delta={-1}
          />
        ))}
        {summary?.ledger.map((line) => (
          <Line key={line.id} label={LEDGER_LABELS[line.reason]} detail={describeLedgerLine(line)} delta={line.delta} />
        ))}
      </View>
      {summary && summary.olderLineCount > 0 ? (
        <Text variant="hint">
          These are the latest {summary.ledger.length} lines of {summary.ledger.length + summary.olderLineCount}. Older
          designs stay paid for.
        </Text>
      ) : null}
    </Section>
  );
}
