import { useMemo } from "react";

import PointPin from "@/components/map/PointPin";
import { useServices } from "@/contexts/ServicesContext";

/** A map centred on the `venuePoint` of `job`. */
export default function JobPointMap({ job, zoom }) {
  const { MapView } = useServices();
  const { lat, lng } = job.venuePoint;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
  const marker = { id: job.id, point: job.venuePoint, element: <PointPin label={job.venueName} /> };

  return <MapView camera={camera} markers={[marker]} />;
}
