import { Button } from "~/components/ui/Button";

/** The last row of a card, which reveals the rest of its content. */
export function CardFooterButton(props: { label: string; onPress(): void }) {
  return (
    <Button
      {...props}
      variant="link"
      size="small"
      className="rounded-none border-t border-border"
    />
  );
}
