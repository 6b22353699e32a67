import { Row, TextField } from '../../ui/index.js';

/** Returns the form's field names for dimensionNames. */
export function listDimensionFields(...dimensionNames) {
  return dimensionNames.flatMap((name) => [`${name}.value`, `${name}.inches`]);
}

/** Edits a dimension inside a FieldRow: one field, or two when scale is 'feetAndInches'. nextName is the next dimension. */
export function DimensionField({
  form,
  name,
  valueName = `${name}.value`,
  inchesName = `${name}.inches`,
  scale,
  label,
  accessibleName = label,
  nextName,
  ...inputProps
}) {
  const hasInches = scale === 'feetAndInches';
  const nextFieldName = nextName && `${nextName}.value`;

  return (
    <Row gap="xs" align="stretch" fill>
      <TextField
        form={form}
        name={valueName}
        label={label}
        aria-label={accessibleName}
        type="decimal"
        unit={scale === 'meters' ? 'm' : 'ft'}
        nextFieldName={hasInches ? inchesName : nextFieldName}
        fill
        {...inputProps}
      />
      {hasInches && (
        <TextField
          form={form}
          name={inchesName}
          label="Inches"
          placeholder="0"
          aria-label={`${accessibleName} inches`}
          type="decimal"
          nextFieldName={nextFieldName}
          fill
        />
      )}
    </Row>
  );
}
