import { listNameOptions, OptionField } from '../ui/index.js';

/** An OptionField for names, one of the company's lists. It is hidden if there is nothing to choose or to clear. */
export function CompanyListField({ names, ...fieldProps }) {
  const { form, name } = fieldProps;
  if (names.length === 0 && form.formState.defaultValues[name] === '') return null;
  return <OptionField options={listNameOptions(names)} {...fieldProps} />;
}
