import { useController } from 'react-hook-form';
import { MAX_EXTRA_COUNT } from '../../domain/common/limits.js';
import { formatPresetSummary } from '../../domain/quotes/extras.js';
import { useSession } from '../../hooks/useSession.js';
import { Chevron, ListCard, ListRow, MenuRow, useOpenSheet } from '../ui/index.js';
import { ExtraPresetSheet } from './ExtraPresetSheet.js';

/** Edits the form field extraPresets. */
export function ExtraPresetsField({ form }) {
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;
  const { value: presets, onChange: setPresets } = useController({
    control: form.control,
    name: 'extraPresets',
  }).field;

  function openPresetSheet(preset) {
    const otherNames = presets.filter((other) => other !== preset).map(({ name }) => name);
    return openSheet(ExtraPresetSheet, { preset, otherNames });
  }

  async function addPreset() {
    const result = await openPresetSheet(null);
    if (result) setPresets([...presets, result.preset]);
  }

  async function editPreset(preset) {
    const result = await openPresetSheet(preset);
    if (result?.action === 'remove') setPresets(presets.filter((other) => other !== preset));
    if (result?.action === 'save') {
      setPresets(presets.map((other) => (other === preset ? result.preset : other)));
    }
  }

  return (
    <ListCard>
      {presets.map((preset) => (
        <ListRow
          key={preset.id}
          title={preset.name}
          subtitle={formatPresetSummary(preset, locale)}
          trailing={<Chevron />}
          onPress={() => editPreset(preset)}
        />
      ))}
      {presets.length < MAX_EXTRA_COUNT && (
        <MenuRow
          icon="plus"
          title="Add a preset item"
          subtitle="Adhesive, grout, freight or laying"
          trailing={null}
          onPress={addPreset}
        />
      )}
    </ListCard>
  );
}
