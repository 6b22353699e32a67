import { Row, TextField } from '../../ui/index.js';

/** Edits the dimension `name`: one field, or two when scale is 'feetAndInches'. nextName is the next dimension. */
export function DimensionField({
  form,
  name,
  scale,
  label,
  accessibleName = label,
  nextName,
  ...inputProps
}) {
  const hasInches = scale === 'feetAndInches';
  const nextFieldName = nextName && `${nextName}.value`;

  return (
    <Row gap="xs" align="flex-start" fill>
      <TextField
        form={form}
        name={`${name}.value`}
        label={label}
        aria-label={accessibleName}
        type="decimal"
        unit={scale === 'meters' ? 'm' : 'ft'}
        nextFieldName={hasInches ? `${name}.inches` : nextFieldName}
        fill
        {...inputProps}
      />
      {hasInches && (
        <TextField
          form={form}
          name={`${name}.inches`}
          label="Inches"
          aria-label={`${accessibleName} inches`}
          type="decimal"
          nextFieldName={nextFieldName}
          fill
        />
      )}
    </Row>
  );
}
