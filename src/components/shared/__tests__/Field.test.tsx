import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/i18n/i18n';

import { FieldError } from '../Field';

test('a field’s error is announced to screen readers', () => {
  render(<FieldError error="common.field.required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    i18n.t('common.field.required'),
  );
});
