// Each piece stands on its origin and faces -z.
#include "rand.inc"

#declare Teak = <0.66, 0.49, 0.33>;
#declare DarkSteel = <0.14, 0.14, 0.15>;
#declare Canvas = <0.93, 0.9, 0.84>;
#declare Clay = <0.76, 0.47, 0.33>;

// A ball of leaves, lighter towards its top. It is emissive, because radiosity would sample every leaf.
#macro BuildLeafMesh(CrownRadius, LeafSize, LeavesPerShade, LeafColor)
  #local Stream = seed(7);
  union {
    #for (Shade, 0, 2)
      mesh {
        #for (Leaf, 1, LeavesPerShade)
          #local Center = VRand_In_Sphere(Stream) * CrownRadius;
          #local Along = VRand_On_Sphere(Stream) * LeafSize;
          #local Across = vnormalize(vcross(Along, VRand_On_Sphere(Stream))) * LeafSize * 0.4;
          triangle { Center - Along, Center + Across, Center + Along }
          triangle { Center - Along, Center - Across, Center + Along }
        #end
        #local ShadeColor = LeafColor * (0.65 + Shade * 0.35) * LightScale;
        SelectTexture(texture {
          pigment {
            gradient y translate y * -0.5 scale CrownRadius * 2.4
            color_map { [0.1 rgb ShadeColor * <0.3, 0.38, 0.5>] [0.9 rgb ShadeColor * 1.35] }
          }
          finish { diffuse 0 emission 1 }
        })
      }
    #end
  }
#end

#declare TreeBough = BuildLeafMesh(0.6, 0.06, 700, <0.36, 0.52, 0.24>)
#declare TreeStream = seed(2);
#declare Tree = union {
  sphere { 0, 0.7 BuildEmissiveTexture(<0.08, 0.14, 0.08>) }
  #for (Bough, 1, 30) object { TreeBough rotate y * Bough * 50 translate VRand_On_Sphere(TreeStream) * 0.95 } #end
}

#macro BuildPot(PotRadius, PotColor)
  union {
    cone { 0, PotRadius * 0.7, y * PotRadius * 2, PotRadius }
    torus { PotRadius, 0.016 translate y * PotRadius * 2 }
    cylinder { 0, y * 0.003, PotRadius - 0.01 translate y * PotRadius * 2 BuildPaintTexture(<0.25, 0.2, 0.16>) }
    BuildPaintTexture(PotColor)
  }
#end

#macro BuildOliveTree()
  #local Crown = BuildLeafMesh(0.24, 0.032, 150, <0.17, 0.26, 0.11>)
  union {
    BuildPot(0.24, Clay)
    cone { y * 0.4, 0.028, y * 1.15, 0.018 }
    #for (Branch, 0, 6)
      #local Tip = vrotate(<0.24 - Branch * 0.025, 1.45 + Branch * 0.08, 0>, y * Branch * 137.5);
      cone { y * 1.12, 0.012, Tip, 0.004 }
      object { Crown rotate y * Branch * 50 translate Tip }
    #end
    BuildPaintTexture(<0.42, 0.36, 0.28>)
  }
#end

#macro BuildGrassPot(PotRadius, GrassSeed)
  #local Stream = seed(GrassSeed);
  union {
    BuildPot(PotRadius, Canvas * 0.92)
    #for (Blade, 1, 70)
      sphere {
        y, 1
        scale <0.002, 0.22 + rand(Stream) * 0.14, 0.011>
        rotate z * rand(Stream) * 36
        translate <-0.08 * rand(Stream), PotRadius * 1.9, 0>
        rotate y * Blade * 137.5
        BuildPaintTexture(<0.36, 0.5, 0.27> * (0.8 + rand(Stream) * 0.45))
      }
    #end
  }
#end

#macro BuildOutdoorSofa()
  union {
    box { <-0.95, 0.2, -0.4>, <0.95, 0.27, 0.4> }
    box { <-0.95, 0.6, 0.36>, <0.95, 0.68, 0.4> }
    #for (Side, -1, 1, 2)
      union {
        box { <-0.03, 0, -0.41>, <0.03, 0.55, -0.35> }
        box { <-0.03, 0, 0.35>, <0.03, 0.68, 0.41> }
        box { <-0.04, 0.55, -0.43>, <0.04, 0.58, 0.4> }
        #for (Slat, -2, 2) box { <-0.01, 0.25, -0.018>, <0.01, 0.55, 0.018> translate z * Slat * 0.125 } #end
        translate x * Side * 0.94
      }
      superellipsoid { <0.18, 0.42> rotate x * 90 scale <0.45, 0.075, 0.38> translate <Side * 0.45, 0.34, -0.04> BuildClothTexture(Canvas) }
      superellipsoid { <0.25, 0.7> scale <0.44, 0.2, 0.09> rotate x * 12 translate <Side * 0.45, 0.59, 0.26> BuildClothTexture(Canvas) }
    #end
    superellipsoid { <0.35, 1.15> scale <0.19, 0.18, 0.075> rotate <20, -20, 3> translate <-0.64, 0.58, 0.07> BuildClothTexture(<0.27, 0.42, 0.5>) }
    superellipsoid { <0.35, 1.15> scale <0.19, 0.18, 0.075> rotate <20, 18, -3> translate <0.64, 0.58, 0.07> BuildClothTexture(<0.86, 0.64, 0.28>) }
    BuildWoodTexture(Teak, <3, 0.1, 0.1>)
  }
#end

#macro BuildSlattedTable()
  union {
    #for (Slat, 0, 5) box { <-0.42, 0.32, -0.25>, <0.42, 0.345, -0.175> translate z * Slat * 0.085 } #end
    box { <-0.38, 0.275, -0.22>, <0.38, 0.32, 0.22> }
    #for (Leg, 0, 3) box { <-0.02, 0, -0.02>, <0.02, 0.32, 0.02> translate <-0.37 + mod(Leg, 2) * 0.74, 0, -0.21 + div(Leg, 2) * 0.42> } #end
    union {
      sphere { <-0.1, 0.06, 0>, 0.068 }
      sphere { <-0.1, 0.133, 0>, 0.012 }
      cone { <-0.15, 0.05, 0>, 0.017, <-0.21, 0.115, 0>, 0.008 }
      torus { 0.036, 0.006 rotate x * 90 translate <-0.025, 0.07, 0> }
      cone { <0.1, 0, -0.08>, 0.024, <0.1, 0.06, -0.08>, 0.036 }
      cone { <0.2, 0, 0.04>, 0.024, <0.2, 0.06, 0.04>, 0.036 }
      BuildGlossTexture(<0.96, 0.95, 0.92>, 0.03)
      translate y * 0.345
    }
    BuildWoodTexture(Teak, <3, 0.1, 0.1>)
  }
#end

#macro BuildPouffe()
  union {
    #for (Rib, 1, 26) sphere { 0, 1 scale <0.14, 0.16, 0.05> translate <0.11, 0.15, 0> rotate y * Rib * 360 / 26 } #end
    BuildClothTexture(Clay)
  }
#end

#macro BuildLantern(LanternHeight)
  union {
    box { <-0.26, 0, -0.26>, <0.26, 0.05, 0.26> }
    box { <-0.26, 0.85, -0.26>, <0.26, 0.9, 0.26> }
    #for (Corner, 0, 3) box { <0.22, 0, 0.22>, <0.25, 0.9, 0.25> rotate y * Corner * 90 } #end
    torus { 0.12, 0.014 rotate x * 90 translate y }
    cylinder { 0, y * 0.5, 0.12 BuildPaintTexture(<0.98, 0.94, 0.82>) }
    BuildPaintTexture(DarkSteel)
    scale LanternHeight
  }
#end

// It spans from the house wall at x = 0, and its far post stands on the parapet.
#macro BuildPergola(Span, Reach)
  union {
    box { <Span - 0.1, 1.2, Reach - 0.05>, <Span, 2.65, Reach + 0.05> }
    #for (Beam, 0, 1) box { <0, 2.62, -0.035>, <Span + 0.3, 2.78, 0.035> translate z * Beam * Reach } #end
    #for (RafterX, 0.2, Span, 0.45) box { <RafterX - 0.022, 2.76, -0.2>, <RafterX + 0.022, 2.86, Reach + 0.3> } #end
    BuildWoodTexture(Teak, <2, 0.1, 2>)
  }
#end

#macro BuildFestoon(Span, BulbCount)
  #local Previous = <0, 0, 0>;
  union {
    #for (Bulb, 1, BulbCount + 1)
      #local Fraction = Bulb / (BulbCount + 1);
      #local Socket = <Span * Fraction, -1.3 * Fraction * (1 - Fraction), 0>;
      cylinder { Previous, Socket, 0.004 }
      #if (Bulb <= BulbCount)
        cylinder { Socket, Socket - y * 0.05, 0.012 }
        sphere { Socket - y * 0.075, 0.032 BuildEmissiveTexture(<2.2, 1.8, 1.1>) }
      #end
      #local Previous = Socket;
    #end
    BuildPaintTexture(DarkSteel)
  }
#end
