// The screens that read HTML.
export { EventScreen } from "@/components/events/event-screen";
export { AboutScreen } from "@/components/guide/about-screen";
export { GuideSectionScreen } from "@/components/guide/guide-section-screen";
export { PrivacyScreen, TermsScreen } from "@/components/policies/policy-screens";
