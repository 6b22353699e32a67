// The left wall is x = 0, the floor y = 0 and the back wall z = RoomDepth.
#version 3.7;
#include "common.inc"
#include "kitchenFurniture.inc"

// The many small props would otherwise take most of the bake's radiosity samples.
#if (IsLit) global_settings { radiosity { count RadiosityCount * 0.6, 4000 error_bound 0.8 minimum_reuse 0.014 pretrace_end 0.01 } } #end

#declare RoomDepth = 4;
#declare RoomHeight = 2.9;
#declare Plaster = <0.95, 0.94, 0.91>;

// Shell
box { <-0.3, -0.1, -0.6>, <4.8, 0, RoomDepth + 0.2> BuildSurfaceTexture(<1, 0, 0>) }
box { <-0.3, 0, RoomDepth>, <4.8, RoomHeight, RoomDepth + 0.3> BuildSurfaceTexture(<0, 1, 0>) }
difference {
  box { <-0.22, 0, -0.6>, <0, RoomHeight, RoomDepth> }
  box { <-0.3, 0.95, 1.7>, <0.1, 2.5, 3.25> BuildPaintTexture(Plaster) }
  BuildSurfaceTexture(<0, 0, 1>)
}
union {
  box { <-0.3, RoomHeight, -0.6>, <4.8, RoomHeight + 0.1, RoomDepth + 0.2> }
  box { <4.5, 0, -0.6>, <4.8, RoomHeight, RoomDepth> }
  box { <-0.3, 0, -0.7>, <4.8, RoomHeight, -0.5> }
  BuildPaintTexture(Plaster)
}

// Window
union {
  #for (Index, 0, 3) box { <-0.19, 0.95, 1.68>, <-0.15, 2.5, 1.72> translate z * Index * 1.55 / 3 } #end
  #for (Index, 0, 2) box { <-0.19, 0.93, 1.7>, <-0.15, 0.97, 3.25> translate y * Index * 0.775 } #end
  BuildPaintTexture(<0.13, 0.13, 0.13>)
}
BuildGarden(6)

// Daylight, sun and fill
#if (IsLit)
  light_source {
    <-0.12, 1.75, 2.45> rgb <1, 1, 1.03> * 0.6 * LightScale
    area_light z * 1.4, y * 1.4, 5, 5 adaptive 1 jitter fade_distance 2.1 fade_power 2
  }
  light_source {
    <-50, 58, 4> rgb <1, 0.92, 0.78> * 0.9 * LightScale
    area_light z * 3, y * 3, 5, 5 adaptive 0 jitter circular orient
  }
  light_source {
    <3, 2.1, 0.3> rgb <1, 0.98, 0.95> * 0.62 * LightScale
    area_light x * 2.2, y * 1.2, 5, 5 adaptive 1 jitter fade_distance 3.8 fade_power 2
  }
#end

// The fitted run, with z = 0 on the back wall
union {
  object { BuildBaseUnit(0.65, 1) translate x * 0.02 }
  object { BuildBaseUnit(0.65, 1) translate x * 0.67 }
  object { BuildBaseUnit(0.43, 3) translate x * 1.32 }
  object { BuildCooker() translate x * 1.75 }
  object { BuildBaseUnit(0.65, 3) translate x * 2.45 }
  object { BuildLarder() translate x * 3.1 }
  object { BuildWorktop(3.1, 0.67) }
  object { BuildHood() translate <2.1, 1.68, 0> }
  object { BuildShelf(1.35) translate <0.2, 1.52, 0> }
  object { BuildShelf(1.35) translate <0.2, 1.95, 0> }

  object { BuildTap() translate <0.67, WorktopHeight, -0.09> }
  object { BuildBoard(0.13, <0.62, 0.44, 0.28>) translate <1.3, WorktopHeight, -0.08> }
  object { BuildBoard(0.1, <0.8, 0.65, 0.46>) translate <1.43, WorktopHeight, -0.11> }
  object { BuildCasserole() translate <1.95, WorktopHeight + 0.03, -0.36> }
  object { BuildUtensilPot() translate <2.62, WorktopHeight, -0.16> }
  object { BuildLemonBowl() translate <2.84, WorktopHeight, -0.38> }

  object { BuildBowlStack(4, 0.11, Porcelain) translate <0.42, 1.52, -0.13> }
  object { BuildBowlStack(2, 0.08, Terracotta) translate <0.7, 1.52, -0.13> }
  #for (Index, 0, 2) object { BuildJar(0.12 + Index * 0.04) translate <1.12 + Index * 0.14, 1.52, -0.13> } #end
  union {
    cone { 0, 0.05, y * 0.11, 0.065 BuildPaintTexture(Terracotta) }
    object { BuildPlant(0.3, 11, 5, 0.032) translate y * 0.06 }
    translate <1.32, 1.95, -0.14>
  }
  object { BuildJug() translate <0.42, 1.95, -0.14> }
  object { BuildBowlStack(1, 0.13, Porcelain) translate <0.78, 1.95, -0.14> }
  translate z * RoomDepth
}

// Breakfast table
union {
  object { BuildPedestalTable() }
  object { BuildDiningChair() translate z * 0.47 rotate y * 100 }
  object { BuildDiningChair() translate z * 0.47 rotate y * -50 }
  sphere { y * 0.81, 0.07 BuildGlossTexture(Porcelain, 0.03) }
  object { BuildPlant(0.26, 7, 11, 0.024) translate y * 0.84 }
  translate <0.8, 0, 2.6>
}
