import AdBanner from "@/components/memberships/AdBanner";

/** An `AdSlot` with the banner of a fictional advertiser. */
export default function FakeAdSlot() {
  return (
    <AdBanner
      icon="library"
      tone="warning"
      title="Örnek Hukuk Yayınları"
      message="Güncel şerhlerde avukatlara özel indirim"
    />
  );
}
