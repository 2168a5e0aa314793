/** A spool of thread, or the colour that an imported file asks for. */
export interface Thread {
  /** Lower-case `#rrggbb`. */
  rgb: string;
  name: string;
  /** The number on the spool; empty where unknown. */
  code: string;
  /** The maker; empty where unknown. */
  brand: string;
  /** The file held no colour, so this one only tells the blocks apart. */
  isStandIn?: boolean;
}
