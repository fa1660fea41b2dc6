import type { Port } from "@maritime/domain/ports/port";
import { likePort, unlikePort, useLikedIds } from "@/ports/hooks/useLikes";
import { IconButton } from "@/ui/Button";

export function LikeButton({ port: { id, name } }: { port: Port }) {
  const liked = useLikedIds().includes(id);
  return (
    <IconButton
      icon={liked ? "favorite" : "favorite-border"}
      tone={liked ? "danger" : "textSecondary"}
      label={`${liked ? "Unlike" : "Like"} ${name}`}
      onPress={() => void (liked ? unlikePort(id) : likePort(id))}
    />
  );
}
