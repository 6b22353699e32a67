// The view through a window. It is emissive, so it costs no shadow or radiosity rays.

// A ball of leaves, lighter towards its top and its outside.
#macro BuildFoliage(Center, Radius, LeafCount, RandomStream)
  #local Tint = <0.85 + rand(RandomStream) * 0.3, 1, 0.85 + rand(RandomStream) * 0.3>;
  #for (LeafIndex, 1, LeafCount)
    #local Distance = pow(rand(RandomStream), 0.3);
    #local Offset = vrotate(vrotate(x, z * degrees(asin(rand(RandomStream) * 2 - 1))), y * rand(RandomStream) * 360) * Distance;
    #local Lightness = pow(0.3 + 0.3 * Offset.y + 0.4 * rand(RandomStream), 1.6) * Distance;
    sphere {
      0, 1 scale <0.1, 0.02, 0.055>
      rotate <rand(RandomStream), rand(RandomStream), rand(RandomStream)> * 360
      translate Center + Offset * Radius
      // Each call of a macro from another file would reopen that file.
      pigment { rgb (<0.17, 0.29, 0.17> + <0.95, 1.05, 0.42> * Lightness) * Tint * LightScale * IsLit }
      finish { ambient 0 diffuse 0 emission 1 }
    }
  #end
#end

#macro BuildTree(Position, Height, RandomStream)
  #for (BranchIndex, 0, 6)
    #local BranchEnd = Position + <rand(RandomStream) * 2 - 1, Height * (0.62 + 0.38 * rand(RandomStream)), rand(RandomStream) * 2 - 1>;
    cone { Position + y * Height * 0.35, 0.05, BranchEnd, 0.015 BuildEmissiveTexture(<0.36, 0.32, 0.27>) }
    BuildFoliage(BranchEnd, 0.62, 260, RandomStream)
  #end
  cone { Position - y, 0.09, Position + y * Height * 0.37, 0.06 BuildEmissiveTexture(<0.36, 0.32, 0.27>) }
#end

// Sky, trees, shrubs and a lawn at x < -1, for a camera that looks between -x and +z.
// A white panel that the camera does not see gives the daylight and the window's reflection.
#macro BuildGarden(Seed)
  #local RandomStream = seed(Seed);
  union {
    box { <-0.9, -1, -2>, <-0.8, 5, 9> BuildEmissiveTexture(<2.6, 2.8, 3>) no_image no_shadow }
    union {
      box {
        <-14.1, -1, -10>, <-14, 14, 40>
        SelectTexture(texture {
          pigment {
            gradient y scale 16 translate -y
            color_map { [0.15 rgb <1.3, 1.5, 1.75> * LightScale] [0.6 rgb <0.75, 1.1, 1.75> * LightScale] }
          }
          finish { diffuse 0 emission 1 }
        })
      }
      box {
        <-14, -0.2, -10>, <-1.7, -0.1, 40>
        SelectTexture(texture {
          pigment { granite scale 1.5 color_map { [0 rgb <0.8, 1, 0.45> * LightScale] [1 rgb <0.5, 0.72, 0.3> * LightScale] } }
          finish { diffuse 0 emission 1 }
        })
      }
      box { <-1.7, -0.2, -10>, <-0.3, -0.05, 40> BuildEmissiveTexture(<1.35, 1.28, 1.15>) }
      #if (IsLit)
        #for (ShrubIndex, 0, 17)
          BuildFoliage(<-5 + rand(RandomStream) * 0.6, 0.25, 3 + ShrubIndex * 0.65>, 0.6 + rand(RandomStream) * 0.4, 800, RandomStream)
        #end
        #for (TreeIndex, 0, 5)
          BuildTree(<-7 - rand(RandomStream) * 1.5, 0, 4 + TreeIndex * 2.5>, 2.3 + rand(RandomStream) * 1.2, RandomStream)
        #end
      #end
      no_shadow no_radiosity no_reflection
    }
  }
#end
