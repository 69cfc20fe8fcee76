export const IMPORT_STATUS_COLORS = {
  new: "success",
  duplicate: "muted-foreground",
  invalid: "destructive",
} as const;
