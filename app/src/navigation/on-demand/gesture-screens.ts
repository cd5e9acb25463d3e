// Every screen that draws a map or a picture. They load as one piece, because Metro would move whatever two pieces
// share, Reanimated above all, back into the first script.
export { BoothScreen } from "@/components/booth/booth-screen";
export { BoothPhotoScreen } from "@/components/booth/photos/booth-photo-screen";
export { BoothPhotosScreen } from "@/components/booth/photos/booth-photos-screen";
export { MapScreen } from "@/components/map/map-screen";
export { ParkingScreen } from "@/components/parking/parking-screen";
export { RecapScreen } from "@/components/recap/recap-screen";
export { ScanScreen } from "@/components/sharing/scan-screen";
export { SharedScreen } from "@/components/sharing/shared-screen";
export { TicketPictureScreen } from "@/components/tickets/ticket-picture-screen";
