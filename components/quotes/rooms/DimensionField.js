import { Row, TextField } from '../../ui/index.js';

/** Returns the form's field names for dimensionNames. */
export function listDimensionFields(...dimensionNames) {
  return dimensionNames.flatMap((name) => [`${name}.value`, `${name}.inches`]);
}

/** Edits the dimension `name`: one field, or two when scale is 'feetAndInches'. nextName is the next dimension. */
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
    <Row gap="xs" align="flex-start" fill>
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
          aria-label={`${accessibleName} inches`}
          type="decimal"
          nextFieldName={nextFieldName}
          fill
        />
      )}
    </Row>
  );
}
