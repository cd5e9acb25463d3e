// The one way in to everything that imports Skia. Import it only through `useStudio`: in a browser Skia binds its
// 8 MB engine at import, and on a phone it would lengthen every start-up.
export { loadAllArt } from "@/services/skia/load-art";
export { drawRecap } from "@/services/skia/draw-recap";
export { exportSceneOnce } from "@/services/skia/export-scene";
export { BoothEditor } from "./editor/booth-editor";
