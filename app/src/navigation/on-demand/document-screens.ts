// The screens that read HTML or write a calendar file.
export { EventScreen } from "@/components/events/event-screen";
export { AboutScreen } from "@/components/guide/about-screen";
export { GuideSectionScreen } from "@/components/guide/guide-section-screen";
