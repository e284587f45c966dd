/** The visible rectangle, in Web Mercator pixels at `zoom`. */
export interface Viewport {
  left: number;
  top: number;
  width: number;
  height: number;
  zoom: number;
}
