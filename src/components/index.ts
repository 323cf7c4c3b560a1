export { Avatar } from './content/Avatar';
export { Badge, type BadgeProps } from './content/Badge';
export { Card, GroupedCard } from './content/Card';
export { CheckIcon } from './content/CheckIcon';
export { FileName } from './content/FileName';
export { Icon, type IconName } from './content/Icon';
export { IconTile } from './content/IconTile';
export { Logo } from './content/Logo';
export { CardRow, Row, type RowProps } from './content/Row';
export { SectionLabel } from './content/SectionLabel';
export { Text } from './content/Text';
export { Button, type ButtonProps } from './controls/Button';
export { Chip, ChipGroup } from './controls/Chip';
export { FilterBar, FilterChip } from './controls/FilterChip';
export { IconButton } from './controls/IconButton';
export { SearchBar } from './controls/SearchBar';
export { SegmentedControl } from './controls/SegmentedControl';
export { SelectRow } from './controls/SelectRow';
export { SwitchRow } from './controls/SwitchRow';
export { TextInput } from './controls/TextInput';
export { Touchable } from './controls/Touchable';
export { UnderlinedTabs } from './controls/UnderlinedTabs';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { ProgressBar } from './feedback/ProgressBar';
export { Skeleton } from './feedback/Skeleton';
export { useOfflineReason } from './feedback/useOfflineReason';
export { DateField } from './form/DateField';
export { FieldError } from './form/FieldError';
export { FormError } from './form/FormError';
export { FormSheet } from './form/FormSheet';
export { SelectField } from './form/SelectField';
export { SwitchField } from './form/SwitchField';
export { TextField, type FieldProps } from './form/TextField';
export { useDiscardConfirmation } from './form/useDiscardConfirmation';
export { Header } from './layout/Header';
export {
  getVisibleData,
  QueryContent,
  QueryFallback,
  type QueryState,
} from './layout/QueryContent';
export { QueryFallbackScreen } from './layout/QueryFallbackScreen';
export { List, NextPageFooter, QueryList, type ListQueryState } from './layout/QueryList';
export { Footer, Screen, ScrollContent } from './layout/Screen';
export { useContentInsets } from './layout/useContentInsets';
export { useIsNarrowLayout } from './layout/useIsNarrowLayout';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { useDialog } from './overlays/DialogProvider';
export { OptionList, OptionSheet, type Option } from './overlays/OptionSheet';
export { OverlayProvider } from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export { useSnackbar } from './overlays/SnackbarProvider';
export { useActionRunner } from './overlays/useActionRunner';
export { useBackHandler } from './overlays/useBackHandler';
