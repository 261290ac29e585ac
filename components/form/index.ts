export { ChoiceRow } from './ChoiceRow';
export { Checkbox, RadioGroup } from './Choices';
export { FieldError } from './FieldError';
export { SearchField } from './SearchField';
export { SegmentedControl } from './SegmentedControl';
export { BareInput, TextField } from './TextField';
