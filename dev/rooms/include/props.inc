#declare BrassColor = <0.85, 0.68, 0.40>;

// Five branches that grow from the origin, each with LeafCount leaves.
#macro BuildPlant(Height, LeafCount, Seed, LeafLength)
  #local RandomStream = seed(Seed);
  union {
    #for (BranchIndex, 0, 4)
      #local AzimuthDegrees = BranchIndex * 72 + rand(RandomStream) * 40;
      #local TiltDegrees = 5 + rand(RandomStream) * 16;
      #local BranchLength = Height * (0.65 + rand(RandomStream) * 0.35);
      union {
        cone { 0, 0.008, y * BranchLength, 0.003 BuildPaintTexture(<0.32, 0.26, 0.18>) }
        #for (LeafIndex, 1, LeafCount)
          sphere {
            x * 1.05, 1 scale <1, 0.03, 0.42> * LeafLength
            rotate x * (rand(RandomStream) * 70 - 35)
            rotate z * (5 + rand(RandomStream) * 45)
            rotate y * LeafIndex * 137.5
            translate y * BranchLength * (0.35 + 0.65 * LeafIndex / LeafCount)
            BuildPaintTexture(<0.24, 0.40, 0.22> * (0.8 + rand(RandomStream) * 0.45))
          }
        #end
        rotate z * TiltDegrees rotate y * AzimuthDegrees
      }
    #end
  }
#end

#macro BuildBottle(Position, Height, BaseColor)
  union {
    object { Round_Cylinder_Union(0, y * Height, 0.03, 0.012) BuildGlossTexture(BaseColor, 0.05) }
    cylinder { y * Height, y * (Height + 0.035), 0.009 BuildPaintTexture(<0.1, 0.1, 0.1>) }
    translate Position
  }
#end

// A round top on three splayed legs, without a texture.
#macro BuildRoundTable(TopRadius, Height)
  union {
    object { Round_Cylinder_Union(y * (Height - 0.038), y * Height, TopRadius, 0.013) }
    #for (LegIndex, 0, 2)
      cone { x * TopRadius * 0.9, 0.012, <TopRadius * 0.6, Height - 0.03, 0>, 0.022 rotate y * (LegIndex * 120 + 35) }
    #end
  }
#end
