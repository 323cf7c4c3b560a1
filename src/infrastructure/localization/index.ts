export { createTranslationHook, type MessageKey, type Translate } from './createTranslationHook';
export { useFormatters, type Formatters } from './formatters';
export { useCommonTranslation } from './useCommonTranslation';
export { getErrorCode, useErrorMessage } from './useErrorMessage';
export { useLanguage, type Language } from './useLanguage';
