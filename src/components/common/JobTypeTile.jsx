import IconTile from "@/components/common/IconTile";
import { JOB_TYPE_APPEARANCE } from "@/styles/jobAppearance";

export default function JobTypeTile({ type }) {
  return <IconTile {...JOB_TYPE_APPEARANCE[type]} />;
}
