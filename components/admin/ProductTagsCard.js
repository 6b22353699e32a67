import { useWatch } from 'react-hook-form';
import { formatTags, parseTags, TAG_GROUPS } from '../../domain/catalogue/tags.js';
import { toggleValue } from '../../domain/common/arrays.js';
import { Card, Chip, Column, Row, SecondaryText, TextField } from '../ui/index.js';

/** Edits the form field tags, which is text. A chip adds its tag to that text, or removes it. */
export function ProductTagsCard({ form }) {
  const selectedTags = parseTags(useWatch({ control: form.control, name: 'tags' }));
  const toggleTag = (tag) =>
    form.setValue('tags', formatTags(toggleValue(selectedTags, tag)), { shouldDirty: true });

  return (
    <Card gap="sm">
      {TAG_GROUPS.map(({ label, tags }) => (
        <Column key={label}>
          <SecondaryText>{label}</SecondaryText>
          <Row wrap style={{ rowGap: 0 }}>
            {tags.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                aria-checked={selectedTags.includes(tag)}
                label={tag}
                isSelected={selectedTags.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <TextField
        form={form}
        name="tags"
        label="Tags"
        type="multiline"
        placeholder="Add your own, with commas between"
      />
    </Card>
  );
}
