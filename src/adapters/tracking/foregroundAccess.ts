import type { PermissionResponse } from "expo";
import type { LocationAccess } from "../../ports/LocationProvider";

export function getForegroundAccess(permission: PermissionResponse): LocationAccess["foreground"] {
  if (permission.granted) return "granted";
  return permission.canAskAgain ? "requestable" : "denied";
}
