// Stands in for CSS imports: NativeWind computes no styles under Jest.
export {};
