// The house wall is x = 0, the floor y = 0 and the parapet z = RoomDepth.
#version 3.7;
#include "common.inc"
#include "terraceFurniture.inc"

// The open sky lights everything directly, so one coarse bounce is enough.
#if (IsLit) global_settings { radiosity { recursion_limit 1 error_bound 0.7 minimum_reuse 0.012 pretrace_end 0.01 } } #end

#declare RoomDepth = 5;
#declare PlasterColor = <0.95, 0.93, 0.89>;

// Shell
box { <-0.3, -0.1, -1>, <8, 0, RoomDepth + 0.2> BuildSurfaceTexture(<1, 0, 0>) }
difference {
  box { <-0.3, 0, -1>, <0, 3.6, RoomDepth + 0.2> }
  box { <-0.15, -0.01, 1.5>, <0.1, 2.3, 3.4> BuildPaintTexture(PlasterColor) }
  BuildSurfaceTexture(<0, 1, 0>)
}
box { <0, 0, RoomDepth>, <8, 1.15, RoomDepth + 0.2> BuildSurfaceTexture(<0, 0, 1>) }
box { <0, 1.15, RoomDepth - 0.03>, <8, 1.2, RoomDepth + 0.23> BuildPaintTexture(PlasterColor) }

// Glazed doors
box { <-0.14, 0, 1.5>, <-0.12, 2.3, 3.4> BuildGlossTexture(<0.36, 0.44, 0.48>, 0.12) }
union {
  #for (Index, 0, 3) box { <-0.13, 0, 1.46>, <-0.08, 2.3, 1.54> translate z * Index * 1.9 / 3 } #end
  #for (Index, 0, 1) box { <-0.13, 0, 1.5>, <-0.08, 0.08, 3.4> translate y * Index * 2.24 } #end
  BuildPaintTexture(DarkSteel)
}
object { BuildLantern(0.26) translate <0.09, 1.85, 3.85> }

// The sky is neutral above the frame, so that it does not tint the tiles.
sphere {
  0, 400 hollow no_shadow
  SelectTexture(texture {
    pigment {
      gradient y scale 800 translate y * -400
      color_map {
        [0.5 rgb <1.35, 1.45, 1.5> * LightScale]
        [0.54 rgb <0.95, 1.22, 1.55> * LightScale]
        [0.7 rgb <0.5, 0.85, 1.5> * LightScale]
        [0.76 rgb <1.1, 1.03, 0.92> * LightScale]
      }
    }
    finish { diffuse 0 emission 1 }
  })
}
#for (Index, 0, 8)
  object { Tree rotate y * Index * 67 translate <-5.5 + Index * 1.5, 0.55 + 0.55 * sin(Index * 2.2), RoomDepth + 6 + 1.5 * mod(Index, 2)> no_shadow }
#end

#if (IsLit)
  light_source {
    <36, 50, -30> rgb <1, 0.92, 0.78> * 0.95 * LightScale
    area_light z * 3, y * 3, 5, 5 adaptive 1 jitter circular orient
  }
#end

object { BuildPergola(3.9, 2.1) translate z * (RoomDepth - 2) }
object { BuildFestoon(3.85, 9) translate <0, 2.6, RoomDepth> }

// Seating
object { BuildOutdoorSofa() translate <1.95, 0, RoomDepth - 0.5> }
object { BuildSlattedTable() translate <2, 0, 3.55> }
object { BuildPouffe() translate <1.05, 0, 3.45> }
object { BuildLantern(0.42) rotate y * 20 translate <3.12, 0, 4.15> }

// Planting
object { BuildOliveTree() translate <0.48, 0, RoomDepth - 0.45> }
object { BuildGrassPot(0.2, 4) translate <3.5, 0, RoomDepth - 0.4> }
