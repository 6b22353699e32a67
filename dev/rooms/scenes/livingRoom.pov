#version 3.7;
#include "common.inc"

#declare RoomDepth = 5.2;
#declare RoomHeight = 3;
#declare SageColor = <0.42, 0.50, 0.46>;
#declare ClayColor = <0.76, 0.46, 0.30>;

// Floor, and the tiled wall with its skirting
box { <-0.22, -0.1, -0.6>, <6, 0, RoomDepth + 0.2> BuildSurfaceTexture(<1, 0, 0>) }
box { <0, 0, RoomDepth>, <6, RoomHeight, RoomDepth + 0.3> BuildSurfaceTexture(<0, 1, 0>) }
box { <0, 0, RoomDepth - 0.015>, <6, 0.09, RoomDepth> BuildPaintTexture(<0.97, 0.97, 0.96>) }

// Ceiling and painted walls
box { <-0.3, RoomHeight, -0.6>, <6, RoomHeight + 0.1, RoomDepth + 0.2> BuildPaintTexture(<0.96, 0.96, 0.95>) }
union {
  difference {
    box { <-0.22, 0, -0.6>, <0, RoomHeight, RoomDepth + 0.3> }
    box { <-0.3, 0.03, 1.9>, <0.1, 2.7, 4.6> }
  }
  box { <5.7, 0, -0.6>, <6, RoomHeight, RoomDepth> }
  box { <-0.3, 0, -0.7>, <6, RoomHeight, -0.5> }
  BuildPaintTexture(<0.94, 0.93, 0.90>)
}

// Window frame
union {
  #for (Index, 0, 3) box { <-0.19, 0, 1.875>, <-0.14, 2.7, 1.925> translate z * Index * 0.9 } #end
  box { <-0.19, 0, 1.9>, <-0.14, 0.07, 4.6> }
  box { <-0.19, 2.15, 1.9>, <-0.14, 2.19, 4.6> }
  box { <-0.19, 2.66, 1.9>, <-0.14, 2.7, 4.6> }
  BuildPaintTexture(<0.13, 0.13, 0.13>)
}
BuildGarden(7)

// Curtain
#declare CurtainStream = seed(3);
union {
  #for (Index, 0, 9)
    cone { <0.1 + rand(CurtainStream) * 0.05, 0.015, 4.42 + Index * 0.075>, 0.042, <0.12, 2.98, 4.45 + Index * 0.07>, 0.036 }
  #end
  BuildClothTexture(<0.92, 0.89, 0.83>)
}

// Daylight, sun and fill
#if (IsLit)
  light_source {
    <-0.1, 1.45, 3.2> rgb <1, 1, 1.03> * 0.42 * LightScale
    area_light z * 2.4, y * 2.4, 7, 7 adaptive 1 jitter area_illumination on fade_distance 2.8 fade_power 2
  }
  light_source {
    <-50, 48, 17> rgb <1, 0.92, 0.78> * 0.8 * LightScale
    area_light z * 2, y * 2, 5, 5 adaptive 1 jitter circular orient
  }
  light_source {
    <3.3, 2.1, 0.4> rgb <1, 0.98, 0.95> * 0.66 * LightScale
    area_light x * 3.4, y, 9, 9 adaptive 1 jitter fade_distance 4 fade_power 2
  }
#end

// Sofa: base, back, and on each side an arm, a seat, a back cushion and two legs
union {
  object { Round_Box_Union(<-1.15, 0.13, -0.45>, <1.15, 0.30, 0.45>, 0.04) }
  object { Round_Box_Union(<-1.15, 0.2, 0.28>, <1.15, 0.72, 0.46>, 0.07) }
  #for (Side, -1, 1, 2)
    object { Round_Box_Union(<-0.1, 0.13, -0.47>, <0.1, 0.60, 0.46>, 0.085) translate x * Side * 1.1 }
    superellipsoid { <0.18, 0.42> rotate x * 90 scale <0.5, 0.085, 0.40> translate <Side * 0.5, 0.375, -0.09> }
    superellipsoid { <0.25, 0.7> scale <0.49, 0.23, 0.11> rotate x * 12 translate <Side * 0.5, 0.64, 0.21> }
    #for (Row, -1, 1, 2)
      cone { 0, 0.012, y * 0.14, 0.022 translate <Side * 1.08, 0, Row * 0.37> BuildPaintTexture(<0.25, 0.17, 0.11>) }
    #end
  #end
  superellipsoid { <0.35, 1.15> scale <0.22, 0.21, 0.085> rotate <20, -22, 3> translate <-0.76, 0.64, 0> BuildClothTexture(<0.92, 0.88, 0.80>) }
  superellipsoid { <0.35, 1.15> scale <0.22, 0.21, 0.085> rotate <20, 20, -3> translate <0.76, 0.64, 0> BuildClothTexture(ClayColor) }
  BuildClothTexture(SageColor)
  translate <2.4, 0, RoomDepth - 0.55>
}

// Coffee table with two books and a vase
union {
  object { BuildRoundTable(0.42, 0.385) BuildWoodTexture(<0.58, 0.41, 0.27>, <3, 0.1, 0.1>) }
  object { Round_Box_Union(<-0.2, 0.385, -0.12>, <0.06, 0.412, 0.08>, 0.003) rotate y * 15 BuildPaintTexture(<0.93, 0.91, 0.86>) }
  object { Round_Box_Union(<-0.18, 0.412, -0.1>, <0.04, 0.434, 0.06>, 0.003) rotate y * 4 BuildPaintTexture(<0.25, 0.30, 0.33>) }
  union {
    sphere { <0.2, 0.455, 0.06>, 0.075 }
    cylinder { <0.2, 0.5, 0.06>, <0.2, 0.57, 0.06>, 0.022 }
    BuildGlossTexture(<0.95, 0.93, 0.89>, 0.03)
  }
  translate <2.45, 0, 3.6>
}

// Potted plant
union {
  cone { 0, 0.15, y * 0.42, 0.2 BuildPaintTexture(<0.85, 0.79, 0.70>) }
  cylinder { y * 0.42, y * 0.421, 0.18 BuildPaintTexture(<0.27, 0.21, 0.16>) }
  object { BuildPlant(1.55, 17, 9, 0.085) translate y * 0.36 }
  translate <0.72, 0, RoomDepth - 0.5>
}

// Floor lamp
union {
  cylinder { 0, y * 0.02, 0.14 }
  cylinder { 0, y * 1.4, 0.009 }
  cone { y * 1.33, 0.22, y * 1.62, 0.17 BuildClothTexture(<0.97, 0.94, 0.87>) }
  BuildMetalTexture(BrassColor)
  translate <3.93, 0, RoomDepth - 0.4>
}

// Two framed prints
#declare PictureFrame = difference {
  box { <-0.36, -0.48, -0.035>, <0.36, 0.48, 0> }
  box { <-0.342, -0.462, -0.05>, <0.342, 0.462, -0.015> BuildPaintTexture(<0.97, 0.96, 0.93>) }
  BuildWoodTexture(<0.66, 0.50, 0.34>, 0.3)
}
union {
  object { PictureFrame }
  cylinder { y * 0.12, <0, 0.12, -0.017>, 0.17 BuildPaintTexture(ClayColor) }
  box { <-0.22, -0.33, -0.018>, <0.22, -0.08, 0> BuildPaintTexture(<0.85, 0.77, 0.64>) }
  translate <1.98, 1.68, RoomDepth>
}
union {
  object { PictureFrame }
  cylinder { y * 0.1, <0, 0.1, -0.017>, 0.2 BuildPaintTexture(SageColor) }
  box { <-0.2, -0.33, -0.017>, <0.2, 0.1, 0> BuildPaintTexture(SageColor) }
  cylinder { -y * 0.02, <0, -0.02, -0.018>, 0.08 BuildPaintTexture(<0.93, 0.80, 0.55>) }
  translate <2.82, 1.68, RoomDepth>
}
