import type { ColorScheme } from '@hearthfile/design-tokens';
import { type ComponentType, createContext, useContext } from 'react';

/** An inline picker on iOS, and a dialog that opens on mount on Android. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  accentColor: string;
  onChange: (date: string) => void;
  /** Called when the user cancels the Android dialog. */
  onDismiss: () => void;
}

/** Fills its parent with the scrollable, zoomable pages of a local PDF. */
export interface PdfViewerProps {
  path: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onError: () => void;
}

/** Renders nothing. Applies `preference` to system dialogs and bars and to the privacy cover. */
export interface SystemAppearanceProps {
  preference: ColorScheme | 'system';
}

/** The views that only a native library can draw. An entry point passes them to `<App>`. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  SystemAppearance?: ComponentType<SystemAppearanceProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = useContext(NativeViewsContext);
  if (!views) throw new Error('useNativeViews was called outside NativeViewsContext');
  return views;
}
