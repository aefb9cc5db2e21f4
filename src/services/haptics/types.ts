export interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playError(): void;
}
