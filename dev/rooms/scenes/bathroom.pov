#version 3.7;
#include "common.inc"

#declare RoomDepth = 3.7;
#declare RoomHeight = 2.9;
#declare PlasterColor = <0.93, 0.92, 0.89>;
#declare AmberColor = <0.45, 0.25, 0.10>;

// Floor
box { <-0.22, -0.1, -0.6>, <4, 0, RoomDepth + 0.2> BuildSurfaceTexture(<1, 0, 0>) }

// Tiled walls, with a niche and a window
difference {
  box { <-0.22, 0, RoomDepth>, <1.95, RoomHeight, RoomDepth + 0.3> }
  box { <0.45, 1.02, RoomDepth - 0.1>, <1.55, 1.36, RoomDepth + 0.13> BuildPaintTexture(<0.9, 0.88, 0.84>) }
  BuildSurfaceTexture(<0, 1, 0>)
}
difference {
  box { <-0.22, 0, 1.2>, <0, RoomHeight, RoomDepth> }
  box { <-0.3, 0.85, 2.05>, <0.1, 2.55, 3.35> BuildPaintTexture(<0.95, 0.95, 0.93>) }
  BuildSurfaceTexture(<0, 1, 0>)
}

// Feature wall and its trim
box { <1.95, 0, RoomDepth>, <4, RoomHeight, RoomDepth + 0.3> BuildSurfaceTexture(<0, 0, 1>) }
box { <1.944, 0, RoomDepth - 0.004>, <1.956, RoomHeight, RoomDepth> BuildMetalTexture(BrassColor) }

// Ceiling and painted walls
box { <-0.3, RoomHeight, -0.6>, <4, RoomHeight + 0.1, RoomDepth + 0.2> BuildPaintTexture(<0.96, 0.96, 0.95>) }
union {
  box { <-0.22, 0, -0.6>, <0, RoomHeight, 1.2> }
  box { <3.85, 0, -0.6>, <4, RoomHeight, RoomDepth> }
  box { <-0.3, 0, -0.7>, <4, RoomHeight, -0.5> }
  BuildPaintTexture(PlasterColor)
}

// Window frame
union {
  #for (Index, 0, 2)
    box { <-0.19, 0.85, 2.03>, <-0.15, 2.55, 2.07> translate z * Index * 0.65 }
    box { <-0.19, 0.83, 2.05>, <-0.15, 0.87, 3.35> translate y * Index * 0.85 }
  #end
  BuildPaintTexture(<0.13, 0.13, 0.13>)
}
BuildGarden(4)

// Daylight, sun and fill
#if (IsLit)
  light_source {
    <-0.12, 1.7, 2.7> rgb <1, 1, 1.03> * 0.75 * LightScale
    area_light z * 1.2, y * 1.6, 7, 7 adaptive 1 jitter area_illumination on fade_distance 1.9 fade_power 2
  }
  light_source {
    <-50, 42, -14> rgb <1, 0.92, 0.78> * 1.5 * LightScale
    area_light z * 2, y * 2, 5, 5 adaptive 0 jitter circular orient
  }
  light_source {
    <1.9, 2.1, 0.1> rgb <1, 0.98, 0.95> * 0.55 * LightScale
    area_light x * 2.4, y * 1.3, 9, 9 adaptive 1 jitter fade_distance 3.2 fade_power 2
  }
#end

// Bath and its taps
lathe {
  cubic_spline 12,
  <-0.2, 0>, <0, 0>, <0.62, 0>, <0.80, 0.12>, <0.95, 0.42>, <1, 0.585>,
  <0.965, 0.595>, <0.93, 0.5>, <0.78, 0.2>, <0.55, 0.12>, <0, 0.11>, <-0.2, 0.11>
  sturm scale <0.83, 1, 0.41> translate <1, 0, RoomDepth - 0.58>
  BuildGlossTexture(<0.97, 0.97, 0.96>, 0.04)
}
union {
  cylinder { 0, -z * 0.27, 0.014 }
  sphere { -z * 0.27, 0.014 }
  cylinder { -z * 0.27, <0, -0.04, -0.27>, 0.014 }
  #for (Index, -1, 1)
    cylinder { 0, -z * 0.012, 0.036 translate x * Index * 0.15 }
    cylinder { 0, -z * 0.06, 0.019 translate x * Index * 0.15 }
  #end
  translate <1, 0.8, RoomDepth>
  BuildMetalTexture(BrassColor)
}
BuildBottle(<0.62, 1.02, RoomDepth + 0.05>, 0.17, AmberColor)
BuildBottle(<0.71, 1.02, RoomDepth + 0.05>, 0.13, AmberColor)
BuildBottle(<1.36, 1.02, RoomDepth + 0.05>, 0.11, <0.95, 0.93, 0.9>)

// The vanity's parts are relative to the foot of the wall below its basin.
union {
  // Fluted cabinet and its top
  union {
    box { <-0.6, 0.36, -0.47>, <0.6, 0.78, 0> }
    #for (Index, 0, 39) cylinder { y * 0.36, y * 0.78, 0.0145 translate <-0.585 + Index * 0.03, 0, -0.47> } #end
    BuildWoodTexture(<0.70, 0.53, 0.36>, <0.12, 3, 0.12>)
  }
  object { Round_Box_Union(<-0.615, 0.78, -0.5>, <0.615, 0.81, 0.01>, 0.004) BuildGlossTexture(<0.96, 0.95, 0.93>, 0.04) }

  // Basin
  lathe {
    cubic_spline 10,
    <-0.1, 0>, <0, 0>, <0.13, 0>, <0.195, 0.06>, <0.21, 0.13>,
    <0.2, 0.13>, <0.18, 0.065>, <0.11, 0.025>, <0, 0.02>, <-0.1, 0.02>
    sturm scale <1.15, 1, 0.85> translate <0, 0.81, -0.27>
    BuildGlossTexture(<0.98, 0.98, 0.97>, 0.04)
  }

  // Tap and mirror
  union {
    cylinder { y * 1.06, <0, 1.06, -0.2>, 0.011 }
    cylinder { <0, 1.06, -0.2>, <0, 1.03, -0.2>, 0.011 }
    cylinder { y * 1.06, <0, 1.06, -0.01>, 0.03 }
    cylinder { <0.12, 1.06, 0>, <0.12, 1.06, -0.05>, 0.022 }
    torus { 0.41, 0.011 rotate x * 90 translate <0, 1.68, -0.03> }
    BuildMetalTexture(BrassColor)
  }
  cylinder { y * 1.68, <0, 1.68, -0.03>, 0.41 BuildMirrorTexture() }

  // Soap and vase
  BuildBottle(<0.37, 0.81, -0.2>, 0.13, AmberColor)
  sphere { y * 0.075, 0.075 scale <0.85, 1, 0.85> translate <-0.46, 0.81, -0.2> BuildPaintTexture(<0.86, 0.80, 0.72>) }
  object { BuildPlant(0.42, 9, 5, 0.026) translate <-0.46, 0.91, -0.2> }

  // Pendant lamps
  #for (Side, -1, 1, 2)
    union {
      cylinder { y * 0.08, y * 1.2, 0.0035 BuildPaintTexture(<0.1, 0.1, 0.1>) }
      cylinder { y * 0.06, y * 0.14, 0.018 BuildMetalTexture(BrassColor) }
      sphere { 0, 0.075 BuildEmissiveTexture(<2.3, 2, 1.55>) }
      translate <Side * 0.6, 1.78, -0.22>
    }
  #end
  translate <2.8, 0, RoomDepth>
}

// Stool and towels
union {
  object { BuildRoundTable(0.18, 0.44) BuildWoodTexture(<0.66, 0.49, 0.33>, <3, 0.1, 0.1>) }
  #for (Index, 0, 2)
    object {
      Round_Box_Union(<-0.13, 0, -0.1>, <0.13, 0.04, 0.1>, 0.0195)
      rotate y * (20 + Index * 3) translate y * (0.44 + Index * 0.038)
      BuildClothTexture(<0.93, 0.90, 0.85>)
    }
  #end
  translate <1.78, 0, 2.62>
}
