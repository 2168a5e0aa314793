import { parseHex } from '@embroidery/engine/lib';
import { MAX_SPOOL_LABEL, trueColourThread } from '@embroidery/engine/spools';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { showError } from '@/components/ui/toast';
import { useMySpools } from '../stores/my-spools';
import { ColourField } from './colour-field';

const BLANK = { name: '', brand: '', code: '', colour: '#3d7ab8' };

interface FormProps {
  initial: typeof BLANK;
  /** Told of every change, so that closing the dialog loses nothing. */
  onDraft: (fields: typeof BLANK) => void;
  onAdded: () => void;
}

function SpoolForm({ initial, onDraft, onAdded }: FormProps): ReactElement {
  const [fields, setFields] = useState(initial);
  const [isRefused, setIsRefused] = useState(false);
  const rgb = parseHex(fields.colour);
  function change(part: Partial<typeof BLANK>): void {
    setFields({ ...fields, ...part });
    onDraft({ ...fields, ...part });
  }
  const field = (key: 'name' | 'brand' | 'code') => ({
    value: fields[key],
    maxLength: MAX_SPOOL_LABEL,
    autoCorrect: false,
    onChangeText: (text: string) => change({ [key]: text }),
  });
  function add(): void {
    if (!rgb) return setIsRefused(true);
    const name = fields.name.trim() || trueColourThread(rgb).name;
    try {
      useMySpools.getState().add([{ rgb, name, brand: fields.brand.trim(), code: fields.code.trim() }]);
    } catch (error) {
      return showError(error);
    }
    onDraft({ ...BLANK, brand: fields.brand });
    onAdded();
  }
  return (
    <>
      <TextField label="Name" placeholder={rgb && trueColourThread(rgb).name} {...field('name')} />
      <View className="flex-row gap-3">
        <TextField label="Brand" className="flex-1" {...field('brand')} />
        <TextField label="Number" className="flex-1" {...field('code')} />
      </View>
      <ColourField
        text={fields.colour}
        error={isRefused && !rgb ? 'Six digits, such as #1a2b3c' : undefined}
        onChange={(colour) => change({ colour })}
      />
      <Button label="Add" onPress={add} />
    </>
  );
}

export function AddSpoolRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(BLANK);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Row icon={Plus} label="Add a spool" detail="By name, number and colour" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Add a spool" onClose={close}>
          <SpoolForm initial={draft} onDraft={setDraft} onAdded={close} />
        </Dialog>
      )}
    </>
  );
}
