export * from './native/NativeViews';
